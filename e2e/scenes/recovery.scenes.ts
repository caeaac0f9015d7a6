import { defineScene } from "../support/defineScene"
import { press } from "../support/fixtures"

defineScene("recovery-corrupt", ["family", "corrupt-profiles"])
defineScene("recovery-several", ["family", "newer-checklists", "read-fails"], (page) =>
    press(page, "Retry"),
)
defineScene("recovery-confirm", ["family", "corrupt-profiles"], (page) =>
    press(page, "Reset family list"),
)
