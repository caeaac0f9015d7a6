import { defineScene } from "../support/defineScene"

defineScene("family-list", ["family"])
