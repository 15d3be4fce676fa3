import alarms from './alarms.js';
import common from './common.js';
import giving from './giving.js';
import morning from './morning.js';
import settings from './settings.js';

export default { ...alarms, ...common, ...giving, ...morning, ...settings };
