<resources>
    <string name="app_name">Kaizhang</string>
</resources>
