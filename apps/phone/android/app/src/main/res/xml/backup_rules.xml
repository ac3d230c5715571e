<!-- Up to Android 11. It lists the same paths as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="inbox" />
</full-backup-content>
