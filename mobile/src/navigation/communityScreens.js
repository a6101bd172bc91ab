import ClubEditorScreen from '../screens/clubs/ClubEditorScreen';
import ClubRequestFormScreen from '../screens/clubs/ClubRequestFormScreen';
import ClubRequestStatusScreen from '../screens/clubs/ClubRequestStatusScreen';
import ClubSearchScreen from '../screens/clubs/ClubSearchScreen';
import ClubSpaceScreen from '../screens/clubs/ClubSpaceScreen';
import PostDetailScreen from '../screens/community/PostDetailScreen';
import PostFormScreen from '../screens/community/PostFormScreen';
import BlockedUsersScreen from '../screens/moderation/BlockedUsersScreen';
import ClubRejectionScreen from '../screens/moderation/ClubRejectionScreen';
import ClubRequestsScreen from '../screens/moderation/ClubRequestsScreen';
import CommunityRulesScreen from '../screens/moderation/CommunityRulesScreen';
import ReportsScreen from '../screens/moderation/ReportsScreen';

export default {
  BlockedUsers: BlockedUsersScreen,
  ClubEditor: ClubEditorScreen,
  ClubRejection: ClubRejectionScreen,
  ClubRequestForm: ClubRequestFormScreen,
  ClubRequests: ClubRequestsScreen,
  ClubRequestStatus: ClubRequestStatusScreen,
  ClubSearch: ClubSearchScreen,
  ClubSpace: ClubSpaceScreen,
  CommunityRules: CommunityRulesScreen,
  PostDetail: PostDetailScreen,
  PostForm: PostFormScreen,
  Reports: ReportsScreen,
};
