<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#DB1640</color>
</resources>
