<!-- Overrides the resource of this name in react-native-share: the directories it may share from. -->
<paths>
    <cache-path name="exports" path="exports/" />
    <files-path name="recordings" path="recordings/" />
</paths>
