const APP_TEST_PATTERNS = ["<rootDir>/test/{app,components,screens,services}/**/*.test.{ts,tsx}"]

function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: APP_TEST_PATTERNS,
        setupFilesAfterEnv: ["<rootDir>/test/support/setUpAppTests.ts"],
        fakeTimers: { enableGlobally: true },
        transformIgnorePatterns: [
            "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify))",
            "/node_modules/@react-native/babel-preset/",
        ],
    }
}

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            displayName: "logic",
            testMatch: ["<rootDir>/test/{build,config,data,domain,store}/**/*.test.ts"],
            testEnvironment: "<rootDir>/test/support/TimeZoneEnvironment.js",
        },
        createPlatformProject("ios"),
        createPlatformProject("android"),
    ],
}
