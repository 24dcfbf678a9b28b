<resources>
    <bool name="is_light_theme">true</bool>
    <color name="accent">#141414</color>
    <color name="background">#F3F3F3</color>
</resources>
