import 'expo-router/entry'
import { catchUp } from './background/catchUp'
import { runWhileAway } from './services/device/backgroundTask'

// Not in a route: Android starts the app for a background task without rendering any.
runWhileAway(catchUp)
