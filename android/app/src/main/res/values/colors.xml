<resources>
    <color name="sheaf_background">#FFFFFF</color>
    <color name="sheaf_accent">#0B7468</color>
    <color name="sheaf_icon">#0B7468</color>
</resources>
