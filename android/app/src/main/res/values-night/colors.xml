<resources>
  <color name="accent">@color/apricot</color>
  <color name="page">#0F172A</color>
</resources>
