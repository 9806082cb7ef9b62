<resources>
    <color name="sheaf_background">#151B23</color>
    <color name="sheaf_accent">#5FD4C2</color>
</resources>
