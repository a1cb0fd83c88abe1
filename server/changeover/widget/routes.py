from apiflask import APIBlueprint

blueprint = APIBlueprint("widget", __name__)
