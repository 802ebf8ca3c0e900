// A browser has no background task.
export { startWidgetPublisher as startWidgets } from './publisher';
