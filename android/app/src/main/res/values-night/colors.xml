<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#4FD1E3</color>
    <color name="page_background">#081722</color>
</resources>
