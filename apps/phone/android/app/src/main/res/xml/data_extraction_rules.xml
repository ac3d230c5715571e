<!--
  From Android 12. It covers the databases and the sessions that await import.
  The keychain entry is left out, because its key cannot leave this phone.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="inbox" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="inbox" />
    </device-transfer>
</data-extraction-rules>
