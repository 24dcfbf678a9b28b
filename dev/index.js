import { AppRegistry, TextInput } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { cancelClickAfterDrag } from './cancelClickAfterDrag';
import { createPreviewServices } from './services/createPreviewServices';

// BottomSheetTextInput calls this on blur; react-native-web has it under an older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

cancelClickAfterDrag();

const services = createPreviewServices(new URLSearchParams(location.search));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
