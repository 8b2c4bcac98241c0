// The system wakes the app for a background check without drawing a screen, so the task is defined here.
import './src/features/alerts/background-check';
import 'expo-router/entry';
