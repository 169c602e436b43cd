<resources>
    <string name="app_name">Kunang</string>
</resources>
