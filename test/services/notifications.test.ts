import * as Notifications from "expo-notifications"
import { createExpoNotificationCenter } from "../../src/services/notifications/createExpoNotificationCenter"
import { expoReminderScheduler } from "../../src/services/notifications/expoReminderScheduler"

jest.mock("expo-notifications", () => ({
    ...jest.requireActual("expo-notifications/build/Notifications.types"),
    ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}))

const notifications = jest.mocked(Notifications)
const FIRE_AT = new Date("2027-03-31T13:00:00Z")

async function scheduleReminder() {
    await expoReminderScheduler.schedule("ana", 12, FIRE_AT, { title: "Title", body: "Body" })
    return notifications.scheduleNotificationAsync.mock.calls[0][0]
}

beforeEach(() => jest.resetAllMocks())

test("a reminder has a date trigger on the channel that was created", async () => {
    const { trigger } = await scheduleReminder()
    const [channelId] = notifications.setNotificationChannelAsync.mock.calls[0]
    expect(trigger).toEqual({ type: "date", date: FIRE_AT, channelId })
})

test("a scheduled reminder is listed with its identifier and time", async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleReminder()])
    expect(await expoReminderScheduler.pending()).toEqual([
        { osNotificationId: "ana:12", fireAt: FIRE_AT.toISOString() },
    ])
})

test.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: true, canAskAgain: true, status: "denied" }, "denied"],
    [{ granted: false, canAskAgain: true }, "undetermined"],
    [{ granted: false, canAskAgain: false }, "denied"],
])("the OS response %j is %s", async (response, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(response)
    expect(await createExpoNotificationCenter().getPermission()).toBe(expected)
})

test("a channel that the user turned off counts as denied", async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ granted: true })
    notifications.getNotificationChannelAsync.mockResolvedValue({
        importance: Notifications.AndroidImportance.NONE,
    })
    expect(await createExpoNotificationCenter().getPermission()).toBe("denied")
})

test("the tap that launched the app is reported", async () => {
    notifications.getLastNotificationResponse.mockReturnValue({
        notification: { request: await scheduleReminder() },
    })
    const listener = jest.fn()
    createExpoNotificationCenter().subscribeToTaps(listener)
    expect(listener).toHaveBeenCalledWith("ana")
})
