<resources>
    <bool name="is_light_theme">false</bool>
    <color name="accent">#F5F5F5</color>
    <color name="background">#111111</color>
</resources>
