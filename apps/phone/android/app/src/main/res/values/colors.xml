<resources>
    <color name="accent">#2A55E0</color>
    <color name="window_background">#F5F6FB</color>
</resources>
