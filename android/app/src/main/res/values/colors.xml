<resources>
    <color name="page">#f3f3ef</color>
    <color name="accent">#0d7a42</color>
</resources>
