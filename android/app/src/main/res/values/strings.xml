<resources>
    <string name="app_name">Tintbench</string>
</resources>
