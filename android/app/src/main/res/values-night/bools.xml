<resources>
    <bool name="sheaf_is_light">false</bool>
</resources>
