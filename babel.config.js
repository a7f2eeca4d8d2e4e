module.exports = function configureBabel(api) {
    // Metro turns the React Compiler on through the app config; Jest has to ask for it here.
    const compilerPlugin = [
        'babel-plugin-react-compiler',
        {
            sources: (filename) =>
                /[\\/]src[\\/]/.test(filename) && !/node_modules|\.test\./.test(filename),
        },
    ]
    return {
        presets: ['babel-preset-expo'],
        plugins: api.env('test') ? [compilerPlugin] : [],
    }
}
