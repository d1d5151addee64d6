<resources>
  <string name="app_name">Quotebelt</string>
</resources>