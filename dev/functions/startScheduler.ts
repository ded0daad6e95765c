import functions from './index';
import { runScheduledFunctions } from './runScheduledFunctions';

const SCHEDULER_INTERVAL_MS = 60_000;

setInterval(() => void runScheduledFunctions(functions), SCHEDULER_INTERVAL_MS);
