<resources>
    <bool name="sheaf_is_light">true</bool>
</resources>
