import { useNavigation } from '@react-navigation/native';

import FileTile from './FileTile';
import Grid from './Grid';

/** Files that open in the viewer. `children` are extra tiles after them. */
export default function FileGrid({ files, onRemove, children }) {
  const navigation = useNavigation();
  return (
    <Grid columnCount={3}>
      {files.map((file, index) => (
        <FileTile
          key={file.id}
          file={file}
          onPress={() => navigation.navigate('MediaViewer', { files, index })}
          onRemove={onRemove && (() => onRemove(file))}
        />
      ))}
      {children}
    </Grid>
  );
}
