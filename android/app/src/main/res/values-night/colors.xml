<resources>
    <color name="page">#0b0f0d</color>
    <color name="accent">#6fe7ac</color>
</resources>
