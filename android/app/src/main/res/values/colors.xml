<resources>
    <color name="brand">#1D4ED8</color>
    <color name="page">#F8FAFC</color>
    <color name="primary">#1D4ED8</color>
</resources>
