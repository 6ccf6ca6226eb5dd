<resources>
    <color name="background">#0A0F16</color>
    <color name="ice">#7FDBFF</color>
</resources>
