import * as v from "valibot"

export const routeSchema = v.picklist(["opr", "ds82", "ds11", "ds5504"])
export type Route = v.InferOutput<typeof routeSchema>

export type ServiceSpeed = "standard" | "expedited"

export const ROUTE_LABELS: Record<Route, { title: string; formName: string | null }> = {
    opr: { title: "Renew online", formName: null },
    ds82: { title: "Renew by mail", formName: "DS-82" },
    ds11: { title: "Apply in person", formName: "DS-11" },
    ds5504: { title: "Correct by mail", formName: "DS-5504" },
}

/** Returns, for example, "Renew by mail (DS-82)", with a non-breaking hyphen. */
export function formatRoute(route: Route, title = ROUTE_LABELS[route].title): string {
    const { formName } = ROUTE_LABELS[route]
    return formName ? `${title} (${formName.replace("-", "\u2011")})` : title
}
