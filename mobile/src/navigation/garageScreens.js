import BikeDetailScreen from '../screens/bikeDetail/BikeDetailScreen';
import IntervalFormScreen from '../screens/bikeDetail/IntervalFormScreen';
import BikeFormScreen from '../screens/bikeForm/BikeFormScreen';
import EntryDetailScreen from '../screens/maintenance/EntryDetailScreen';
import EntryFormScreen from '../screens/maintenance/EntryFormScreen';
import ReadingFormScreen from '../screens/maintenance/ReadingFormScreen';
import MediaViewerScreen from '../screens/media/MediaViewerScreen';

export default {
  BikeDetail: BikeDetailScreen,
  BikeForm: BikeFormScreen,
  EntryDetail: EntryDetailScreen,
  EntryForm: EntryFormScreen,
  IntervalForm: IntervalFormScreen,
  MediaViewer: MediaViewerScreen,
  ReadingForm: ReadingFormScreen,
};
