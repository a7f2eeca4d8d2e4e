/* eslint-disable @typescript-eslint/no-require-imports -- Each entry imports modules that throw on the other platform. */
import '@expo/metro-runtime'
import { Platform } from 'react-native'

if (Platform.OS === 'web') {
    require('./preview')
} else {
    require('../index')
}
