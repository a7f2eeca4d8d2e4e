import 'react-native-gesture-handler/jestSetup'

// These libraries need native views; each mock is the one that its library documents.
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
)
