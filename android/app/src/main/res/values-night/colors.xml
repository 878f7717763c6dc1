<resources>
    <color name="page">#0F141D</color>
    <color name="primary">#7AB0FF</color>
</resources>
