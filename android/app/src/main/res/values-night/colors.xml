<resources>
    <color name="background">#0A0A0B</color>
</resources>
