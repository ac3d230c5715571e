<resources>
    <color name="accent">#7FA2FF</color>
    <color name="window_background">#0C1022</color>
</resources>
