import which from "which"

export const LAUNCH_OPTIONS = {
    executablePath: which.sync("chromium"),
    args: ["--disable-gpu", "--disable-quic", "--use-fake-device-for-media-stream"],
}
