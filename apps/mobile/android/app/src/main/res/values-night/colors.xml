<resources>
    <color name="accent">#6cc4a8</color>
    <color name="ground">#14171d</color>
</resources>
