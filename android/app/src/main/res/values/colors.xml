<resources>
  <color name="navy">#10375C</color>
  <color name="apricot">#F2A154</color>
  <color name="accent">@color/navy</color>
  <color name="page">#F7F9FC</color>
  <color name="bootsplash_background">@color/navy</color>
</resources>
