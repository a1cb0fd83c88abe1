from apiflask import APIBlueprint

blueprint = APIBlueprint("preferences", __name__)
