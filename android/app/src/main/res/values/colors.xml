<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#0B7285</color>
    <color name="launch_background">#0A3D62</color>
    <color name="page_background">#F4F5F7</color>
</resources>
