<resources>
    <string name="app_name">Dawnate</string>
</resources>
