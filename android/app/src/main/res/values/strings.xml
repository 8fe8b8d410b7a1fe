<resources>
    <string name="app_name">Undertone</string>
</resources>
