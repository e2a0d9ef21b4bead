<resources>
    <color name="brand">#2a8068</color>
    <color name="accent">#2a8068</color>
    <color name="ground">#faf6ef</color>
</resources>
