<resources>
    <color name="night">#14213D</color>
    <color name="accent">#8A5300</color>
</resources>
