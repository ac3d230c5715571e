import CreateProfileScreen from '../../screens/profiles/CreateProfileScreen.js';
import EditProfileScreen from '../../screens/profiles/EditProfileScreen.js';
import ProfilesScreen from '../../screens/profiles/ProfilesScreen.js';

/** The iOS back button's menu would bypass the question about unsaved changes. */
const FORM_OPTIONS = { headerBackButtonMenuEnabled: false };

export default [
  { name: 'Profiles', component: ProfilesScreen, titleKey: 'common:tab.profiles' },
  {
    name: 'CreateProfile', component: CreateProfileScreen, titleKey: 'profiles:create.title', options: FORM_OPTIONS,
  },
  {
    name: 'EditProfile', component: EditProfileScreen, titleKey: 'common:player', options: FORM_OPTIONS,
  },
];
