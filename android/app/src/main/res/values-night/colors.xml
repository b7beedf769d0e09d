<resources>
    <color name="page">#0A0E1A</color>
    <bool name="page_is_light">false</bool>
</resources>
