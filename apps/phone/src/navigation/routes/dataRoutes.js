import YourDataScreen from '../../screens/data/YourDataScreen.js';

export default [{ name: 'YourData', component: YourDataScreen, titleKey: 'data:title' }];
