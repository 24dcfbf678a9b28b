import { AppRegistry, TextInput } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { cancelClickAfterDrag } from './cancelClickAfterDrag';
import { emulateTextScale } from './emulateTextScale';
import { createPreviewServices } from './services/createPreviewServices';

// BottomSheetTextInput calls this on blur; react-native-web has it under an older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

cancelClickAfterDrag();

// The browser selects Han glyph shapes by the document's language.
document.documentElement.lang = navigator.language;

const query = new URLSearchParams(location.search);
if (query.has('textScale')) {
  emulateTextScale(Number(query.get('textScale')));
}

const services = createPreviewServices(query);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
