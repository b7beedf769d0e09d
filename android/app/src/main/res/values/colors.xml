<resources>
    <color name="page">#FAFAFA</color>
    <color name="midnight">#0A0E1A</color>
    <color name="slate">#1F2937</color>
    <color name="emerald">#34D399</color>
    <bool name="page_is_light">true</bool>
</resources>
