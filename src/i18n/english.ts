import engine from './fragments/engine.json';
import owner from './fragments/owner.json';
import pro from './fragments/pro.json';
import settings from './fragments/settings.json';
import ui from './fragments/ui.json';

export default { ...ui, ...engine, ...owner, ...pro, ...settings };
