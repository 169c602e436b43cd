<resources>
    <color name="accent">#FFC65C</color>
</resources>
