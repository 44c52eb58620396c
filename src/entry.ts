import 'expo-router/entry'
import { catchUp } from './background/catchUp'
import { runWhileAway } from './services/device/backgroundTask'
import { resumeSession } from './stores/sessionStore'

// Storage is then read while the router starts, and not after it.
void resumeSession()

// Not in a route: Android starts the app for a background task without rendering any.
runWhileAway(catchUp)
